import { useServices } from '@/context/ServicesContext';

export function usePhotoUri(photoFileName: string | null): string | null {
  const { photos } = useServices();
  return photoFileName === null ? null : photos.getPhotoUri(photoFileName);
}
