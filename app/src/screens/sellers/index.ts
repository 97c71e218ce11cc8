export { AddSellerScreen, EditSellerScreen } from './SellerForm';
export { SellerScreen } from './SellerScreen';
export { SellersScreen } from './SellersScreen';
