/** Reads `blob` with FileReader, since React Native's Blob has no read methods of its own. */
export function readBlob(blob: Blob, method: 'readAsText' | 'readAsDataURL'): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error(`${method} failed on a blob of ${blob.size} bytes`));
    reader[method](blob);
  });
}
