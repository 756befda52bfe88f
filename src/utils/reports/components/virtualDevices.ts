const VIRTUAL_DISPLAYS = [
  /virtu[ae]l|remote|indirect|mirror|mirage|idd/i, // IDD: indirect display driver
  /parsec|citrix|spacedesk|superdisplay|duet|splashtop|teamviewer|vnc|rdp/i,
];
const NON_GPU_ADAPTERS = [
  /microsoft|майкрософт|basic (?:display|render)|standard vga/i, // fallback drivers of Windows
  /llvmpipe|softpipe|swrast|swiftshader|gdi generic/i, // software renderers
  /vmware|innotek|virtio|qxl|red hat|parallels|hyper-v/i, // virtual machines
  /\bnpu\b|ai boost|compute accelerator/i, // neural processors, which DxDiag lists like cards
  /displaylink|usb/i,
];

/** Whether the adapter `name` drives a display that exists only in software. */
export function isVirtualDisplay(name: string): boolean {
  return VIRTUAL_DISPLAYS.some((pattern) => pattern.test(name));
}

export function isVirtualGpu(name: string): boolean {
  return isVirtualDisplay(name) || NON_GPU_ADAPTERS.some((pattern) => pattern.test(name));
}
