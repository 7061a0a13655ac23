import type { EndAction, Enquiry } from '../queries';

export type SheetName = 'menu' | 'accept' | 'add_cargo' | EndAction;

export interface ThreadSheetProps {
  enquiry: Enquiry;
  visible: boolean;
  onClose: () => void;
}
