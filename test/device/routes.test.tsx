import {act, screen, waitFor} from '@testing-library/react-native';
import {TabBar} from '@/app/navigation/TabBar';
import {PALETTES} from '@/components/ui/theme/tokens';
import {
  findPayslip,
  listLines,
} from '@/entities/payslip/model/payslipRepository';
import {QueryView} from '@/shared/ui/QueryView';
import {ScreenHeader} from '@/shared/ui/ScreenHeader';
import {SAMPLE_LOCATIONS} from '../../dev/sampleData/sampleLocations';
import {insertSampleLog} from '../../dev/sampleData/sampleLog';
import {createUnsignedJob, FULL_RECORD, SCRATCH} from '../handover/signedJob';
import {insertPayJob, insertPayslip} from '../pay/support';
import {insertLeg} from '../support/builders';
import {renderApp} from '../support/renderApp';
import {registerNativeStyles} from './support/nativeStyles';

type Sample = Awaited<ReturnType<typeof createSample>>;

const PARAMS_BY_ROUTE: Record<string, (sample: Sample) => object> = {
  About: () => ({}),
  Backup: () => ({}),
  DamagePhoto: ({jobId}) => ({
    jobId,
    mark: {...SCRATCH, number: 1, stop: 'pickup'},
  }),
  ExportLog: () => ({}),
  FileBackup: () => ({}),
  Handover: ({jobId}) => ({jobId, stop: 'pickup'}),
  JobDetail: ({jobId}) => ({jobId}),
  JobForm: ({job}) => ({source: {type: 'edit', job}}),
  Jobs: () => ({}),
  LegEditor: ({jobId, leg}) => ({jobId, leg}),
  LocationEditor: () => ({location: SAMPLE_LOCATIONS[0]}),
  LocationPicker: () => ({stop: 'pickup'}),
  PasteJob: () => ({}),
  PayslipDetail: ({payslip}) => ({payslipId: payslip.id}),
  PayslipEditor: ({payslip}) => ({payslip}),
  PayslipLine: ({payslip, line}) => ({payslip, line}),
  Payslips: () => ({}),
  PhotoCapture: ({jobId}) => ({jobId, category: 'pickup'}),
  PhotoEditor: ({photo}) => ({photo}),
  PhotoGrid: ({job}) => ({job}),
  Restore: () => ({}),
  RestoreCode: () => ({}),
  SavedLocations: () => ({}),
  Scanner: () => ({target: {type: 'job'}}),
  Settings: () => ({}),
  Signature: ({jobId}) => ({jobId, stop: 'pickup'}),
  Tabs: () => ({}),
  Totals: () => ({}),
  UnpaidJobs: () => ({}),
  Upgrade: () => ({reason: 'monthlyLimit'}),
  WalkRound: ({jobId}) => ({jobId, stop: 'pickup'}),
};

async function createSample() {
  const logbook = await createUnsignedJob();
  const {database, services, jobId} = logbook;
  await insertSampleLog(logbook, services, {jobCount: 5});
  await logbook.changeRecord('pickup', FULL_RECORD);
  await services.clipboard.writeText('Job 44719 AB12 CDE LS1 4AP to M17 1AB');
  await insertPayJob(database, {jobNumber: 'J2001'});
  const payslipId = await insertPayslip(database, [{references: ['J2001']}]);
  return {
    services,
    payslip: (await findPayslip(database, payslipId))!,
    line: (await listLines(database, payslipId))[0],
    jobId,
    job: (await logbook.readEvidence()).job,
    leg: await insertLeg(database, jobId),
    photo: await logbook.addPickupPhoto('front'),
  };
}

let sample: Sample;

beforeAll(async () => {
  sample = await createSample();
});

/** Resolves to the tab navigator's `navigation`. */
async function launchApp() {
  registerNativeStyles();
  renderApp(sample.services);
  await screen.findByLabelText('Search jobs');
  return screen.UNSAFE_getByType(TabBar).props.navigation;
}

function countLoadingViews() {
  return screen
    .UNSAFE_queryAllByType(QueryView)
    .filter(view => view.props.query.data === undefined).length;
}

/** A phone's renderer rejects these, but the test renderer does not. */
function listStringsOutsideText() {
  return screen.root
    .findAll(({type}) => typeof type === 'string' && type !== 'Text')
    .flatMap(node => node.children.filter(child => typeof child === 'string'));
}

test('PARAMS_BY_ROUTE has every route', async () => {
  const navigation = await launchApp();

  const routeNames = [navigation, navigation.getParent()].flatMap(
    navigator => navigator.getState().routeNames,
  );

  expect(Object.keys(PARAMS_BY_ROUTE)).toEqual(routeNames.sort());
});

test('resolves a theme colour class through NativeWind’s native runtime', async () => {
  await launchApp();

  const header = screen
    .UNSAFE_getByType(ScreenHeader)
    .find(node => typeof node.type === 'string');

  expect(header).toHaveStyle({backgroundColor: PALETTES.light.header});
});

test.each(Object.entries(PARAMS_BY_ROUTE))(
  'opens %s without an error',
  async (name, getParams) => {
    const errorSpy = jest.spyOn(console, 'error').mockClear();
    const navigation = await launchApp();

    await act(async () => navigation.navigate(name, getParams(sample)));
    await waitFor(() => expect(countLoadingViews()).toBe(0));

    expect(listStringsOutsideText()).toEqual([]);
    expect(errorSpy).not.toHaveBeenCalled();
  },
);
