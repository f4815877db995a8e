export interface Printer {
  print(html: string): Promise<void>;
}
