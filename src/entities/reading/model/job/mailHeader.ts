import type {Label} from '../labels/labeledPage';
import type {JobPage} from './jobVocabulary';

/** From or To with a name or an e-mail address, but not with a postcode. */
const MAIL_FIELD_PATTERN = /^(?:from|to)(?:\D*$|.*@)|^date ?:/i;
const MAX_ROW_DISTANCE = 3;

/** Whether `label` is the From, To or Date of an e-mail, which say nothing about the route or the day of the job. */
export function isMailHeader(page: JobPage, {cell, start}: Label): boolean {
  if (start > 0 || !MAIL_FIELD_PATTERN.test(cell.text)) {
    return false;
  }
  const followingLabels = page.rows
    .slice(cell.rowIndex + 1, cell.rowIndex + MAX_ROW_DISTANCE + 1)
    .flat()
    .flatMap(page.getLabels);
  return (
    cell.text.includes('@') ||
    followingLabels.some(
      label => label.kind === 'mailHeader' && label.start === 0,
    )
  );
}
