import application from './application.json';
import auth from './auth.json';
import common from './common.json';
import documents from './documents.json';
import errors from './errors.json';
import files from './files.json';
import home from './home.json';
import incidents from './incidents.json';
import inspections from './inspections.json';
import messages from './messages.json';
import notifications from './notifications.json';
import payments from './payments.json';
import residence from './residence.json';
import settings from './settings.json';
import uploads from './uploads.json';

export const fr = {
  application,
  auth,
  common,
  documents,
  errors,
  files,
  home,
  incidents,
  inspections,
  messages,
  notifications,
  payments,
  residence,
  settings,
  uploads,
};
