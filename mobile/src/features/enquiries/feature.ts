import type { FeatureModule } from '../../navigation/featureModule';
import { EnquiriesButton } from './EnquiriesButton';
import { EnquiriesScreen } from './EnquiriesScreen';
import { EnquiryService } from './EnquiryService';
import { EnquiryFormScreen } from './form/EnquiryFormScreen';
import { QuoteFormScreen } from './quote/QuoteFormScreen';
import { EnquiryScreen } from './thread/EnquiryScreen';

export const enquiriesFeature: FeatureModule = {
  screens: {
    Enquiries: EnquiriesScreen,
    Enquiry: EnquiryScreen,
    EnquiryForm: EnquiryFormScreen,
    QuoteForm: QuoteFormScreen,
  },
  HeaderButton: EnquiriesButton,
  Service: EnquiryService,
};
