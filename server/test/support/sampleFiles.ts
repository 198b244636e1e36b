export const PDF = Buffer.from('%PDF-1.4\n1 0 obj\n<<>>\nendobj\n%%EOF\n');
export const JPEG = Buffer.from(
  'ffd8ffe000104a46494600010100000100010000ffd9',
  'hex',
);
export const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNgAAAAAgABSK+kcQAAAABJRU5ErkJggg==',
  'base64',
);

export const pdfOfSize = bytes =>
  Buffer.concat([PDF, Buffer.alloc(bytes - PDF.length, ' ')]);

/** Sends `content` as a document's file. The name and type claim a PDF whatever it is. */
export function upload(person, documentId, content, headers) {
  const form = new FormData();
  form.append(
    'file',
    new Blob([content], { type: 'application/pdf' }),
    '../scan.pdf',
  );
  return person.put(`/documents/${documentId}/file`, form, headers);
}
