import { describeServiceDue } from './format/describeMaintenance';
import { getServiceStatus } from './maintenance';

test.each([
  [399, 500, 'ok'],
  [400, 500, 'soon'],
  [500, 500, 'due'],
  [700, 0, 'off'],
])(
  'sinceService=%i of serviceInterval=%i has status %s',
  (sinceService, serviceInterval, expectedStatus) => {
    expect(getServiceStatus({ sinceService, serviceInterval })).toBe(expectedStatus);
  }
);

test.each([
  [440, 'Service due in 60 programs'],
  [500, 'Service due now'],
  [501, 'Service overdue by 1 program'],
])('sinceService=%i of 500 reads "%s"', (sinceService, expectedTitle) => {
  expect(describeServiceDue({ sinceService, serviceInterval: 500 }).title).toBe(expectedTitle);
});
