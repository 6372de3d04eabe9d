import { getWaterLevels, type WaterLevels } from '@petri/contract/levels';
import { api } from '@/services/api';
import { useProQuery } from './pro';

export function useWaterLevels(waterId: string): ReturnType<typeof useProQuery<WaterLevels>> {
  return useProQuery({
    queryKey: ['pro', 'levels', waterId],
    queryFn: ({ signal }) => api(getWaterLevels, { params: { id: waterId } }, { signal }),
  });
}
