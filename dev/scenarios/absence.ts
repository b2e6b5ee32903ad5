import { en } from '../../src/i18n/en';
import { type Scenarios, TODAY } from './Scenario';

const pastDays = [6420, 4180, 7035, 3640, 5210];
const sensorSteps = {
  '2027-01-01': 4470,
  '2027-01-02': 6815,
  '2027-01-03': 7340,
  '2027-01-04': 3925,
  '2027-01-05': 8160,
  '2027-01-06': 4780,
  '2027-01-07': 6535,
  [TODAY]: 1410,
};

export const absenceScenarios: Scenarios = {
  'absence-summary': {
    seed: { pastDays, today: '2027-01-03', todaySteps: 2050 },
    device: { sensorSteps },
    expectedText: en.absence.title,
  },
  'absence-summary-days-without-data': {
    seed: { pastDays, today: '2026-12-28', todaySteps: 2050 },
    device: { sensorSteps },
    expectedText: en.absence.noDataHint,
  },
};
