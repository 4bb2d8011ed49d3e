import multer from 'multer';
import { invalid, Refusal } from '../platform/errors.js';

/** Reads one file from a form into `request.file`, and refuses any other form. */
export function singleFile(field, maxBytes) {
  const read = multer({ limits: { fileSize: maxBytes, files: 1, fields: 0 } }).single(field);
  const tooLarge = `That file is too large. The limit is ${Math.floor(maxBytes / 2 ** 20)} MB.`;
  return (request, response, next) =>
    read(request, response, (error) => {
      if (error?.code === 'LIMIT_FILE_SIZE') return next(new Refusal(413, 'too_large', tooLarge));
      if (!error && request.file) return next();
      next(invalid({ [field]: `Send one file as the form field "${field}".` }));
    });
}
