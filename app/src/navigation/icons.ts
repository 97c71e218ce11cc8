import Bell from 'lucide-react-native/icons/bell';
import Building from 'lucide-react-native/icons/building-2';
import Calculator from 'lucide-react-native/icons/calculator';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileClock from 'lucide-react-native/icons/file-clock';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Gift from 'lucide-react-native/icons/gift';
import Hash from 'lucide-react-native/icons/hash';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import Undo from 'lucide-react-native/icons/undo-2';
import type { Glyph } from '../ui';
import type { Destination } from './destinations';

export const DESTINATION_ICONS: Record<Destination, Glyph> = {
  Sellers: Store,
  Invoices: ReceiptText,
  Issue: SquarePlus,
  DayClose: Calculator,
  Transmission: CloudUpload,
  Alerts: Bell,
  Winners: Gift,
  Allowances: Undo,
  Drafts: FileClock,
  Imports: FileSpreadsheet,
  Products: Tag,
  Customers: Building,
  Tracks: Hash,
  Period: ChartColumn,
  Settings,
  More: Ellipsis,
};
