import type { Item } from '../domain/item';
import type { TemplateTone } from '../domain/settings';
import type { Formatter } from './formatter';

function formatDates({ t, formatDate }: Formatter, item: Item): string {
  const loanDate = formatDate(item.loanDate);
  return item.dueDate === null
    ? loanDate
    : t('messages:template.datesWithDue', {
        loanDate,
        dueDate: formatDate(item.dueDate),
      });
}

function buildSingleMessage(
  formatter: Formatter,
  tone: TemplateTone,
  name: string,
  item: Item,
): string {
  const { t, formatFigure } = formatter;
  const values = {
    name,
    title: item.title,
    dates: formatDates(formatter, item),
  };
  const figure = formatFigure(item);
  if (figure === null) {
    return t(`messages:template.${tone}.single`, values);
  }
  return item.currency === null
    ? t(`messages:template.${tone}.quantity`, { ...values, figure })
    : t(`messages:template.${tone}.amount`, { ...values, figure });
}

/** Builds the text that asks the person called `name` for `items`. */
export function buildRequestMessage(
  formatter: Formatter,
  tone: TemplateTone,
  name: string,
  items: Item[],
): string {
  const { t, formatTitleWithFigure } = formatter;
  const [firstItem] = items;
  if (firstItem !== undefined && items.length === 1) {
    return buildSingleMessage(formatter, tone, name, firstItem);
  }
  const bullets = items.map(item =>
    t('messages:template.bullet', {
      title: formatTitleWithFigure(item),
      dates: formatDates(formatter, item),
    }),
  );
  return t(`messages:template.${tone}.combined`, {
    name,
    bullets: bullets.join('\n'),
  });
}
