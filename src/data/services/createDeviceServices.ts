import { donationService } from './donationService';
import { fileService } from './fileService';
import { photoService } from './photoService';
import { sharingService } from './sharingService';
import { storageService } from './storageService';
import type { Services } from './types';

/** Makes no native call: each service uses its native modules only when one of its methods runs. */
export function createDeviceServices(): Omit<Services, 'widget'> {
  return {
    storage: storageService,
    photos: photoService,
    files: fileService,
    sharing: sharingService,
    donations: donationService,
  };
}
