import sharp from 'sharp';

export function testPhoto(width = 32, height = 24, background = 'teal') {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

export function photoForm(bytes: Uint8Array, field = 'file') {
  const form = new FormData();
  form.set(field, new Blob([bytes]), 'photo.jpg');
  return form;
}
