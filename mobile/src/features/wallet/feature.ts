import type { FeatureModule } from '../../navigation/featureModule';
import { TopUpScreen } from './topUp/TopUpScreen';
import { TransactionScreen } from './transaction/TransactionScreen';
import { WalletScreen } from './WalletScreen';
import { WithdrawalScreen } from './WithdrawalScreen';

export const walletFeature: FeatureModule = {
  screens: {
    Wallet: WalletScreen,
    TopUp: TopUpScreen,
    Withdrawal: WithdrawalScreen,
    Transaction: TransactionScreen,
  },
};
