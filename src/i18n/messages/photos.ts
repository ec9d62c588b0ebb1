export const photos = {};

export const photosErrors = {
  attachment_unsupported: {
    en: "This file isn't a JPEG, PNG or WebP image.",
    pt: 'Este arquivo não é uma imagem JPEG, PNG ou WebP.',
    es: 'Este archivo no es una imagen JPEG, PNG o WebP.',
  },
  attachment_too_many_pixels: {
    en: 'This image is too large. The limit is {{megapixels}} megapixels.',
    pt: 'Esta imagem é grande demais. O limite é de {{megapixels}} megapixels.',
    es: 'Esta imagen es demasiado grande. El límite es de {{megapixels}} megapíxeles.',
  },
};
