import { printAsync } from 'expo-print';
import type { Printer } from '@/ports/printer';

export const printer: Printer = { print: (html) => printAsync({ html }) };
