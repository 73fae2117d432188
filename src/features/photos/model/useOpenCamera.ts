import {useNavigation} from '@react-navigation/native';
import type {Job} from '@/entities/job/model/job';
import {DEFAULT_CATEGORY_BY_STATUS} from '@/entities/photo/model/photo';

export function useOpenCamera(job: Job): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.navigate('PhotoCapture', {
      jobId: job.id,
      category: DEFAULT_CATEGORY_BY_STATUS[job.status],
    });
}
