import { parse } from 'papaparse';

import { createSampleEvent, toTimeoutEvent } from '@dev/sampleHistory';

import { CSV_HEADER, formatCsvRows } from './historyCsv';

function getServerCell(server: string) {
  const csv = CSV_HEADER + formatCsvRows([{ ...createSampleEvent({ server }), id: 1 }]);
  return parse<{ server: string }>(csv, { header: true }).data[0].server;
}

test('writes the header and every column of a correction', () => {
  const event = createSampleEvent({
    kind: 'auto',
    offsetMs: -41.23456,
    applied: true,
    correctedMs: -41.23456,
  });

  expect(CSV_HEADER + formatCsvRows([{ ...event, id: 7 }])).toBe(
    'id,time_utc,kind,server,result,offset_ms,rtt_ms,applied,corrected_ms,stratum,monotonic_ms,boot_count\r\n' +
      '7,2027-01-01T00:00:00.000Z,auto,pool.ntp.org,ok,-41.235,24,true,-41.235,2,60000,100\r\n',
  );
});

test('leaves the cells of a missing measurement empty', () => {
  expect(formatCsvRows([{ ...toTimeoutEvent(createSampleEvent()), id: 1 }])).toContain(
    ',timeout,,,false,0,,',
  );
});

test('writes a tiny offset without an exponent', () => {
  expect(formatCsvRows([{ ...createSampleEvent({ offsetMs: -1e-9 }), id: 1 }])).toContain(',ok,0,');
});

test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '\t=1', '\r=1', '  =1', '=1+1\nx'])(
  'turns the formula %j into text',
  (server) => {
    expect(getServerCell(server)).toBe(`'${server}`);
  },
);

test.each(['[2001:db8::1]:1123', 'a,"b"\r\n=c'])('keeps %j in one cell', (server) => {
  expect(getServerCell(server)).toBe(server);
});
