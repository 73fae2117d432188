import type {NavigatorScreenParams} from '@react-navigation/native';
import type {Address} from '@/entities/address/model/address';
import type {SavedLocation} from '@/entities/address/model/savedLocation';
import type {NumberedMark} from '@/entities/handover/model/damage';
import type {Shot} from '@/entities/handover/model/photoSlots';
import type {Job, Stop} from '@/entities/job/model/job';
import type {Leg} from '@/entities/leg/model/leg';
import type {
  ConfirmedPayslip,
  Payslip,
  PayslipLine,
} from '@/entities/payslip/model/payslip';
import type {Photo, PhotoCategory} from '@/entities/photo/model/photo';
import type {Acceptance} from '@/entities/reading/model/acceptance';
import type {JobFormSource} from '@/features/job-form/model/jobFormSource';
import type {FocusableField} from '@/features/job-form/ui/JobFormBody';
import type {ScanTarget} from '@/features/scanner/model/scanTarget';
import type {UpgradeReason} from '@/features/upgrade/ui/UpgradeScreen';

export type TabRoutes = {
  Jobs: {createdJobId: string} | undefined;
  SavedLocations: undefined;
  Payslips: undefined;
  Settings: undefined;
};

/** Params are plain values. A screen returns a result with `popTo(name, result, {merge: true})`. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  About: undefined;
  ExportLog: undefined;
  DamagePhoto: {jobId: string; mark: NumberedMark};
  Handover: {jobId: string; stop: Stop};
  Backup: undefined;
  FileBackup: undefined;
  JobDetail: {jobId: string};
  JobForm: {
    source?: JobFormSource;
    focusedField?: FocusableField;
    pickedAddress?: {stop: Stop; address: Address};
    acceptance?: Acceptance;
  };
  LegEditor: {
    jobId: string;
    leg?: Leg;
    scannedReceipt?: {filePath: string; acceptance: Acceptance};
  };
  /** `address` prefills a new location. With `stop`, saving returns the location to the job form. */
  LocationEditor: {location?: SavedLocation; address?: Address; stop?: Stop};
  LocationPicker: {stop: Stop};
  PasteJob: undefined;
  PayslipDetail: {payslipId: string};
  PayslipEditor: {payslip: Payslip};
  PayslipLine: {payslip: ConfirmedPayslip; line: PayslipLine};
  Scanner: {target: ScanTarget};
  PhotoCapture: {jobId: string; category: PhotoCategory};
  PhotoEditor: {photo: Photo};
  PhotoGrid: {job: Job};
  Signature: {jobId: string; stop: Stop};
  Restore: undefined;
  RestoreCode: undefined;
  Totals: undefined;
  UnpaidJobs: undefined;
  Upgrade: {reason?: UpgradeReason};
  WalkRound: {jobId: string; stop: Stop; shot?: Shot};
};
