import about from './about.json';
import attachments from './attachments.json';
import backup from './backup.json';
import common from './common.json';
import detail from './detail.json';
import editor from './editor.json';
import exportDetails from './export.json';
import home from './home.json';
import item from './item.json';
import library from './library.json';
import lock from './lock.json';
import onboarding from './onboarding.json';
import premium from './premium.json';
import reminders from './reminders.json';
import scanner from './scanner.json';
import settings from './settings.json';

export const en = {
  about,
  attachments,
  backup,
  common,
  detail,
  editor,
  export: exportDetails,
  home,
  item,
  library,
  lock,
  onboarding,
  premium,
  reminders,
  scanner,
  settings,
};
