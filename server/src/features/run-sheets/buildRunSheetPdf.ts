import {compact, sumBy} from 'es-toolkit';
import type {Content, TableCell} from 'pdfmake/interfaces.js';
import {buildText} from '../../documents/buildText.ts';
import {formatDate, formatMoney, formatPhone} from '../../documents/formatters.ts';
import {PALETTE} from '../../documents/palette.ts';
import type {PdfDefinition} from '../../documents/renderPdf.ts';
import {formatBusinessInstant} from '../../lib/businessTime.ts';
import {buildStopTable} from './buildStopTable.ts';
import type {RunSheet} from './getRunSheet.ts';

function buildHeading({company, route}: RunSheet): Content {
  const companyDetails = compact([
    company.depotAddress?.text,
    company.phone && formatPhone(company.phone),
  ]);
  return {
    columns: [
      [
        {text: 'RUN SHEET', bold: true, characterSpacing: 0.8, color: PALETTE.secondaryText},
        {
          text: formatDate(route.date, 'cccc d LLLL yyyy'),
          fontSize: 20,
          bold: true,
          color: PALETTE.brand,
        },
      ],
      {
        width: 420,
        alignment: 'right',
        marginTop: 6,
        stack: [
          buildText(company.name ?? '', {fontSize: 13, bold: true, color: PALETTE.brand}),
          buildText(companyDetails.join(' · '), {color: PALETTE.secondaryText}),
        ],
      },
    ],
  };
}

function buildSummaryCell(label: string, value: string): TableCell {
  return {
    stack: [
      {text: label, fontSize: 8, color: PALETTE.secondaryText},
      buildText(value, {fontSize: 11, bold: true}),
    ],
    fillColor: PALETTE.surface,
    margin: [10, 5, 0, 6],
  };
}

function buildSummary({route, rows}: RunSheet): Content {
  const cells = [
    buildSummaryCell('Driver', route.driver?.name ?? 'Not assigned'),
    buildSummaryCell('Jockey', route.jockey?.name ?? 'None'),
    buildSummaryCell('Vehicle', route.vehicle?.rego ?? 'None'),
    buildSummaryCell('Start', route.startTime),
    buildSummaryCell('Stops', String(route.stopCount)),
    buildSummaryCell(
      route.avoidTolls ? 'Distance, no tolls' : 'Distance',
      `${route.distanceKm.toFixed(1)} km`,
    ),
    buildSummaryCell('Total COD', formatMoney(sumBy(rows, row => row.codAmount ?? 0))),
  ];
  return {
    layout: 'noBorders',
    table: {widths: [160, 160, 90, 70, 70, 94, 94], body: [cells]},
    margin: [0, 10],
  };
}

/** Customers sign this sheet, so it shows COD but no prices. */
export function buildRunSheetPdf(runSheet: RunSheet, now: Date): PdfDefinition {
  const {route, rows} = runSheet;
  const title = compact([
    'Run sheet',
    route.driver?.name,
    formatDate(route.date, 'ccc d LLL yyyy'),
  ]).join(' · ');
  return {
    info: {title, creator: 'Runboard'},
    pageSize: 'A4',
    pageOrientation: 'landscape',
    pageMargins: [28, 28, 28, 40],
    defaultStyle: {fontSize: 9, lineHeight: 0.92, color: PALETTE.text},
    footerCaption: `${title} · Printed ${formatBusinessInstant(now, "d LLL 'at' HH:mm")}, Sydney time`,
    content: [buildHeading(runSheet), buildSummary(runSheet), buildStopTable(rows)],
  };
}
