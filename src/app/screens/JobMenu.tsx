import {useNavigation} from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {IconButton} from '@/components/ui/IconButton';
import type {Job} from '@/entities/job/model/job';
import {useDeleteJob} from '@/features/job-deletion/model/useDeleteJob';
import {StatusMenuItems} from '@/features/job-status/ui/StatusMenuItems';
import {ListRow} from '@/shared/ui/ListRow';
import {Sheet} from '@/shared/ui/Sheet';
import {useDisclosure} from '@/shared/ui/useDisclosure';

export function JobMenu({job}: {job: Job}): ReactElement {
  const navigation = useNavigation();
  const menu = useDisclosure();
  const deletion = useDeleteJob(job, navigation.goBack);

  function duplicateJob(): void {
    menu.close();
    navigation.navigate('JobForm', {source: {type: 'duplicate', job}});
  }

  function deleteJob(): void {
    menu.close();
    deletion.run();
  }

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label="More actions"
        color="on-header"
        onPress={menu.open}
      />
      {menu.isOpen && (
        <Sheet title={job.jobNumber} onClose={menu.close}>
          <ListRow
            icon={Copy}
            title="Duplicate"
            subtitle="A new job on the same route"
            onPress={duplicateJob}
          />
          <StatusMenuItems job={job} onSelect={menu.close} />
          <ListRow
            icon={Trash}
            title="Delete"
            isDestructive
            onPress={deleteJob}
          />
        </Sheet>
      )}
    </>
  );
}
