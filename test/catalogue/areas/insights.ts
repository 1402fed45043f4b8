import * as dashboard from '../../../src/services/insights/dashboard';
import * as insights from '../../../src/services/insights/insights';
import { example, noInput, OWNER_ONLY } from '../example';

export const INSIGHTS = [
  example(OWNER_ONLY, insights.salesOutlook, noInput),
  example(OWNER_ONLY, insights.usageTrend, () => 1),
  example(OWNER_ONLY, dashboard.overview, noInput),
];
