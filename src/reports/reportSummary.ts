import { t } from '@lingui/core/macro';
import { DAYS_PER_YEAR, getGestationDays, TERM_GESTATION_DAYS } from '../growth/age';
import { assessGrowth, type Assessment } from '../growth/assessment';
import { addDays, countDaysBetween } from '../growth/calendarDate';
import { getCurrentFirstWeeks, summarizeFirstWeeks, type FirstWeeks } from '../growth/firstWeeks';
import { MEASURES } from '../growth/types';
import { formatGestation, listAges } from '../text/ageText';
import { describeAssessment, type AssessmentText } from '../text/assessmentText';
import { describePercentFromBirth } from '../text/changeText';
import { describeFirstWeeks } from '../text/firstWeeksText';
import { getChartTypeLabel, getSexLabel } from '../text/labels';
import { html, type Html } from './html';
import { renderLatestValuesTable } from './latestValuesTable';
import { renderCell, renderTable } from './measurementTable';
import {
  createFootnote,
  listLoggedIndicators,
  listValueTexts,
  type ReportInput,
} from './reportText';

interface Fact {
  label: string;
  text: string;
}

function listGestationFacts({ baby, formatter }: ReportInput): Fact[] {
  const gestationDays = getGestationDays(baby);
  if (gestationDays === undefined) return [{ label: t`Gestation at birth`, text: t`Not entered` }];
  const dueDate = addDays(baby.birthDate, TERM_GESTATION_DAYS - gestationDays);
  return [
    { label: t`Gestation at birth`, text: formatGestation(gestationDays) },
    { label: t`Due date`, text: formatter.formatDate(dueDate) },
  ];
}

/** Each is the first-entered value of the birth date. */
function listBirthMeasurementFacts({ baby, series, formatter }: ReportInput): Fact[] {
  const labels = { weight: t`Birth weight`, height: t`Birth length`, head: t`Birth head size` };
  return MEASURES.flatMap((measure) => {
    const point = series.points[measure][0];
    if (point?.date !== baby.birthDate) return [];
    return {
      label: labels[measure],
      text: listValueTexts(measure, point.value, formatter).join(' · '),
    };
  });
}

function renderFacts(input: ReportInput): Html {
  const { baby, formatter, today } = input;
  const facts = [
    { label: t`Sex`, text: getSexLabel(baby.sex) },
    { label: t`Birth date`, text: formatter.formatDate(baby.birthDate) },
    ...listGestationFacts(input),
    ...listBirthMeasurementFacts(input),
    {
      label: t`Age on ${{ date: formatter.formatDate(today) }}`,
      text: listAges(baby, today).join('\n'),
    },
  ];
  return html`<dl>
    ${facts.map(
      ({ label, text }) =>
        html`<div>
          <dt>${label}</dt>
          <dd>${text}</dd>
        </div>`,
    )}
  </dl>`;
}

/** Once the first weeks are over, only the lowest weight and the day of regain still hold. */
function listPastFirstWeeksFacts(
  { lowest, regain }: FirstWeeks,
  { formatter }: ReportInput,
): string[] {
  if (!lowest) return [];
  const loss = describePercentFromBirth(lowest.percent, formatter);
  return [
    t`Lowest weight logged: ${loss}, on day ${{ day: lowest.day }}.`,
    ...(regain ? [t`Back to birth weight by day ${{ day: regain.day }}.`] : []),
  ];
}

function renderFirstWeeks(input: ReportInput): Html | undefined {
  const { baby, series, formatter, today } = input;
  const heading = html`<h2>${t`The first weeks`}</h2>`;
  const current = getCurrentFirstWeeks(series, today);
  if (current) {
    const { headline, facts } = describeFirstWeeks(current, formatter.withOptions({ units: 'SI' }));
    return html`${heading}
      <p><b class="${current.concern && 'review'}">${headline}.</b> ${facts.join(' ')}</p>`;
  }
  const isInfant = countDaysBetween(baby.birthDate, today) < DAYS_PER_YEAR;
  const past = isInfant ? summarizeFirstWeeks(series) : undefined;
  const facts = past ? listPastFirstWeeksFacts(past, input) : [];
  return facts.length > 0
    ? html`${heading}
        <p>${facts.join(' ')}</p>`
    : undefined;
}

/** Measures with the same findings, such as a newborn's "No trend yet", share a row. */
function renderTrendTable(input: ReportInput): Html {
  const { baby, series, formatter, today } = input;
  const trends = new Map<
    string,
    AssessmentText & { labels: string[]; status: Assessment['status'] }
  >();
  for (const indicator of listLoggedIndicators(input)) {
    const assessment = assessGrowth(series.points[indicator], series.context.standardChoice);
    const text = describeAssessment(assessment, baby.sex, formatter, today);
    const key = JSON.stringify(text);
    const labels = [...(trends.get(key)?.labels ?? []), getChartTypeLabel(indicator)];
    trends.set(key, { ...text, labels, status: assessment.status });
  }

  const rows = [...trends.values()].map(({ labels, status, headline, sentences, chip = '–' }) => {
    const cells = [
      [html`<b>${labels.join(', ')}</b>`],
      [html`<b class="${status}">${headline}</b><br />${sentences.join(' ')}`],
      [html`<span class="chip">${chip}</span>`],
    ];
    return html`<tr>
      ${cells.map(renderCell)}
    </tr>`;
  });
  return renderTable([t`Measure`, t`Longer view`, t`Recent trend`], rows);
}

/** Page one: what a doctor asks first. */
export function renderSummary(input: ReportInput): Html {
  return html`<header>
      <div>${t`Growth report, ${{ date: input.formatter.formatDate(input.today, 'long') }}`}</div>
      <h1>${input.baby.name}</h1>
      ${renderFacts(input)}
    </header>
    <h2>${t`Latest values`}</h2>
    ${renderLatestValuesTable(input)} ${renderFirstWeeks(input)}
    <h2>${t`Trend`}</h2>
    ${renderTrendTable(input)}
    <p class="detail footnote">${createFootnote(input)}</p>`;
}
