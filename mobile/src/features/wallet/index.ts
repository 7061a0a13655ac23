export { useSetDefaultWallet, useWallets, type Wallet } from './queries';
export { useFunds, type Funds } from './useFunds';
export { getWallet } from './wallets';
