export default {
  chart: {
    label: '{{label}} chart. Select a point',
    hint: 'Select a point to see its value',
    averaged: 'The line shows the average',
    empty: 'Nothing was recorded in this period.',
    previous: 'Earlier point',
    next: 'Later point',
    openLog: 'Open log',
    table: 'Table',
    tableLabel: '{{label}} as a table',
    date: 'Date',
    showEarlier: 'Show earlier',
  },
};
