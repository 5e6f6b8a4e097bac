import backup from './backup.json';
import categories from './categories.json';
import common from './common.json';
import csv from './csv.json';
import editor from './editor.json';
import errors from './errors.json';
import items from './items.json';
import messages from './messages.json';
import people from './people.json';
import pro from './pro.json';
import reminders from './reminders.json';
import settings from './settings.json';

export const fr = {
  backup,
  categories,
  common,
  csv,
  editor,
  errors,
  items,
  messages,
  people,
  pro,
  reminders,
  settings,
};
