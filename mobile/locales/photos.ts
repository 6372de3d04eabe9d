import { defineTexts } from '@/services/i18n';

export const usePhotoText = defineTexts('photos', {
  en: {
    heic: 'This photo is in HEIC format, which cannot be converted here. Export it as JPEG and choose it again.',
    unreadable: 'This file is damaged or not a photo. Choose a JPEG, PNG or WebP.',
    tooLarge: 'This picture is too large. Choose one below 100 MB.',
    diskFull: 'The storage of this device is full. Free some space and add the photo again.',
  },
  de: {
    heic: 'Dieses Foto liegt im HEIC-Format vor, das hier nicht umgewandelt werden kann. Exportiere es als JPEG und wähle es erneut.',
    unreadable: 'Diese Datei ist beschädigt oder kein Foto. Wähle ein JPEG, PNG oder WebP.',
    tooLarge: 'Dieses Bild ist zu groß. Wähle eines unter 100 MB.',
    diskFull: 'Der Speicher dieses Geräts ist voll. Schaffe Platz und füge das Foto erneut hinzu.',
  },
});
