import { screen } from '@testing-library/react-native';

import { ROTTERDAM, SANTOS } from '../../../test/ports';
import { renderElement } from '../../../test/renderScreen';
import { PortRoute } from './PortRoute';

test('shows both ports, their countries and the distance', async () => {
  await renderElement(<PortRoute from={SANTOS} to={ROTTERDAM} distanceNm={5445} showCountries />);

  for (const text of ['Santos', 'Brazil', 'Rotterdam', 'Netherlands', '5,445 nm']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});
