export { StockEditor as default } from '@/features/stock/StockForm';
