export const LONG_PERSON_NAME = 'Maria da Conceição Albuquerque de Vasconcelos';
export const LONG_ORGANIZATION_NAME =
  'Companhia Transatlântica de Navegação, Afretamento e Comércio de Granéis';
