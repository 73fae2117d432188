import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import type {ReactElement} from 'react';
import {Icon} from '@/components/ui/Icon';
import {IconButton} from '@/components/ui/IconButton';
import {Pressable} from '@/components/ui/Pressable';
import {Text} from '@/components/ui/Text';
import {useDocumentSource} from '../model/useDocumentSource';
import type {Scanner} from '../model/useScanner';

/** The header actions that open a PDF and step through its pages. */
export function DocumentButtons({scanner}: {scanner: Scanner}): ReactElement {
  const {page, pickDocument, scanNextPage} = useDocumentSource(scanner);
  return (
    <>
      {page && page.pageCount > 1 && (
        <Pressable
          aria-label={`Page ${page.pageIndex + 1} of ${page.pageCount}. Next page`}
          disabled={scanNextPage.isRunning}
          className="min-h-12 min-w-12 flex-row items-center"
          onPress={() => scanNextPage.run(page)}>
          <Text
            variant="label"
            color="on-overlay"
            maxFontSizeMultiplier={
              1.4
            }>{`${page.pageIndex + 1} of ${page.pageCount}`}</Text>
          <Icon as={ChevronRight} color="on-overlay" />
        </Pressable>
      )}
      <IconButton
        icon={FileText}
        label="Open a PDF"
        color="on-overlay"
        isDisabled={pickDocument.isRunning}
        onPress={pickDocument.run}
      />
    </>
  );
}
