let clipboardContent: { text?: string; imageBase64?: string } = {};

export async function setStringAsync(text: string) {
  clipboardContent = { text };
  return true;
}

export async function getStringAsync() {
  return clipboardContent.text ?? '';
}

export async function setImageAsync(imageBase64: string) {
  clipboardContent = { imageBase64 };
}

export function getClipboardContent() {
  return clipboardContent;
}

export function resetClipboard() {
  clipboardContent = {};
}
