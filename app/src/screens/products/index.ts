export { ArrangeProductsScreen } from './ArrangeProductsScreen';
export { ImportProductsScreen } from './ImportProductsScreen';
export { AddProductScreen, ProductScreen } from './ProductScreen';
export { ProductsScreen } from './ProductsScreen';
export { SoldProductsScreen } from './SoldProductsScreen';
