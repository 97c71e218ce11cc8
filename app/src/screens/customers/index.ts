export { AddCustomerScreen, CustomerScreen } from './CustomerScreen';
export { CustomersScreen } from './CustomersScreen';
