import { i18n } from '../i18n/i18n';
import { describeResult } from '../i18n/matchText';
import { renderDetails, renderNotes } from './details';
import { html } from './html';
import { renderScoreboard } from './scoreboard';
import { renderShootOut } from './shootOut';
import { renderStatistics } from './statistics';
import { STYLES } from './styles';
import { renderTimeline } from './timeline';

/** Returns the match report as a self-contained HTML document for A4 pages. */
export function buildReportHtml(match) {
  return html`<!DOCTYPE html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${describeResult(match)}</title>
        ${STYLES}
      </head>
      <body>
        ${renderScoreboard(match)} ${renderDetails(match)} ${renderStatistics(match)}
        ${renderShootOut(match)} ${renderTimeline(match)} ${renderNotes(match)}
        <footer>${i18n.t('report.footer')}</footer>
      </body>
    </html>`.toString();
}
