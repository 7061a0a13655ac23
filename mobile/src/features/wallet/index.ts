export { useWallets, type Wallet } from './queries';
export { getWallet } from './wallets';
