export { useSetDefaultWallet, type Wallet } from './queries';
export { useFunds, type Funds } from './useFunds';
