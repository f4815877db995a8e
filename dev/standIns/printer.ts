import type { Printer } from '@/ports/printer';

export const printer: Printer = {
  async print(html) {
    const frame = Object.assign(document.createElement('iframe'), { hidden: true, srcdoc: html });
    frame.onload = () => frame.contentWindow?.print();
    document.body.append(frame);
  },
};
