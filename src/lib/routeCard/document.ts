import { renderProfile, renderSketch } from './figures';
import { html, type Html } from './html';
import { paginateCard } from './pagination';
import type { PaperSize } from './paper';
import { CARD_STYLES } from './styles';
import type { RouteCardContent } from './types';

/** The grid and the magnetic bearing are the first figures of a row. */
const BEARING_COLUMN_COUNT = 2;

function getFigureClass(columnIndex: number): string {
  return columnIndex < BEARING_COLUMN_COUNT ? 'bearing' : '';
}

function renderHeader({ name, title, reference }: RouteCardContent, pageLabel: string): Html {
  return html`<header>
    <div>
      <h1><bdi>${name}</bdi></h1>
      <p>${reference}</p>
    </div>
    <p><b>${title}</b><br />${pageLabel}</p>
  </header>`;
}

function renderSummary({ totals, notes, warnings }: RouteCardContent): Html {
  const tiles = totals.map(
    ({ label, value }) =>
      html`<div>
        <dt>${label}</dt>
        <dd><bdi>${value}</bdi></dd>
      </div>`,
  );
  return html`<dl>${tiles}</dl>
    ${notes.map((note) => html`<p>${note}</p>`)} ${warnings.map((warning) => html`<p><b>${warning}</b></p>`)}`;
}

/** The first row of a table is the origin of its legs, and has no figures. */
function renderRow({ rows, labels, figureHeadings }: RouteCardContent, stopIndex: number, isOrigin: boolean): Html {
  const { name, grid, figures } = rows[stopIndex];
  const cells = isOrigin
    ? html`<td colspan="${figureHeadings.length}">${stopIndex === 0 && labels.start}</td>`
    : figures.map((figure, index) => html`<td class="${getFigureClass(index)}"><bdi>${figure}</bdi></td>`);
  return html`<tr>
    <td class="number">${stopIndex}</td>
    <td class="waypoint">
      <b><bdi>${name}</bdi></b
      ><br /><bdi class="grid" dir="ltr">${grid}</bdi>
    </td>
    ${cells}
  </tr>`;
}

function renderTable(content: RouteCardContent, rowIndexes: readonly number[]): Html {
  return html`<table>
    <thead>
      <tr>
        <th class="number"></th>
        <th class="waypoint">${content.labels.waypoint}</th>
        ${content.figureHeadings.map((heading, index) => html`<th class="${getFigureClass(index)}">${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rowIndexes.map((stopIndex, index) => renderRow(content, stopIndex, index === 0))}
    </tbody>
  </table>`;
}

/** A self-contained document for A4 or Letter. */
export function buildRouteCardHtml(content: RouteCardContent, paperSize: PaperSize): string {
  const pages = paginateCard(content, paperSize);
  const sections = pages.map(
    ({ rowIndexes, sketchHeight }, pageIndex) =>
      html`<section>
        ${renderHeader(content, content.formatPageNumber(pageIndex + 1, pages.length))}
        ${pageIndex === 0 && renderSummary(content)} ${rowIndexes.length > 0 && renderTable(content, rowIndexes)}
        ${sketchHeight !== undefined && [renderProfile(content), renderSketch(content, sketchHeight)]}
      </section>`,
  );
  return html`<!doctype html>
    <html lang="${content.language}" dir="${content.isRightToLeft ? 'rtl' : 'ltr'}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${content.name}</title>
        ${CARD_STYLES}
      </head>
      <body>
        ${sections}
      </body>
    </html>`.markup;
}
