import { fireEvent, screen } from '@testing-library/react-native';

import type { Port } from '../src/features/ports';
import { createPage, fakeApi } from './fakeApi';

export const SANTOS: Port = {
  code: 'BRSSZ',
  name: 'Santos',
  country: 'BR',
  lat: -23.97,
  lon: -46.32,
  timeZone: 'America/Sao_Paulo',
};
export const ROTTERDAM: Port = {
  code: 'NLRTM',
  name: 'Rotterdam',
  country: 'NL',
  lat: 51.9,
  lon: 4.44,
  timeZone: 'Europe/Amsterdam',
};
export const SINGAPORE: Port = {
  code: 'SGSIN',
  name: 'Singapore',
  country: 'SG',
  lat: 1.26,
  lon: 103.83,
  timeZone: 'Asia/Singapore',
};

/** Picks `port` in the port field named `label`, and answers the search that this takes. */
export async function pickPort(label: string, port: Port) {
  fakeApi.on('get', '/api/v1/ports', createPage([port]));
  fakeApi.setDefault('get', `/api/v1/ports/${port.code}`, port);
  fireEvent.press(await screen.findByLabelText(label));
  fireEvent.changeText(await screen.findByLabelText('Port name or code'), port.name);
  fireEvent.press(await screen.findByRole('button', { name: new RegExp(port.code) }));
}
