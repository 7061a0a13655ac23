import accounts from './accounts.json';
import app from './app.json';
import bookings from './bookings.json';
import cargo from './cargo.json';
import common from './common.json';
import documents from './documents.json';
import enquiries from './enquiries.json';
import fields from './fields.json';
import fleet from './fleet.json';
import home from './home.json';
import laytime from './laytime.json';
import market from './market.json';
import members from './members.json';
import notifications from './notifications.json';
import offline from './offline.json';
import operations from './operations.json';
import organizations from './organizations.json';
import planning from './planning.json';
import ports from './ports.json';
import privacy from './privacy.json';
import reports from './reports.json';
import settings from './settings.json';
import settlement from './settlement.json';
import sof from './sof.json';
import stowage from './stowage.json';
import tally from './tally.json';
import tracking from './tracking.json';
import verification from './verification.json';
import voyages from './voyages.json';
import wallet from './wallet.json';

export const id = {
  accounts,
  app,
  bookings,
  cargo,
  common,
  documents,
  enquiries,
  fields,
  fleet,
  home,
  laytime,
  market,
  members,
  notifications,
  offline,
  operations,
  organizations,
  planning,
  ports,
  privacy,
  reports,
  settings,
  settlement,
  sof,
  stowage,
  tally,
  tracking,
  verification,
  voyages,
  wallet,
};
