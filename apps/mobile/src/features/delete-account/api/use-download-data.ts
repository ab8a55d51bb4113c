import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '@/shared/api';
import { useDevice } from '@/shared/device';

export function useDownloadData(): UseMutationResult<void, Error, void> {
  const { saveFile } = useDevice();
  return useMutation({
    mutationFn: async () =>
      saveFile('qaris-data.json', JSON.stringify(await api.exportAccount(), null, 2)),
  });
}
