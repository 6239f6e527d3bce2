import type { Laptop } from '../hooks/useLaptop';
import type { LaptopPorts } from '../ports/laptop';
import { needing } from '../screens/system/NoSuchPageScreen';
import { FileDropZone } from './FileDropZone';
import { SECTIONS } from './menu/entries';
import { SideMenu } from './menu/SideMenu';
import { PrintRoster } from './printing/PrintRoster';
import { PrintShuttle } from './printing/PrintShuttle';
import { ChildrenPage } from './pages/ChildrenPage';
import { FamilyPage } from './pages/FamilyPage';
import { ImportPage } from './pages/ImportPage';
import { ReportListPage } from './pages/ReportListPage';
import { ReportPage } from './pages/ReportPage';
import { StatementPage } from './pages/StatementPage';
import { TimetablePage } from './pages/TimetablePage';
import { TuitionPage } from './pages/TuitionPage';

export const laptopWith = (ports: LaptopPorts): Laptop => ({
  ...ports,
  SideMenu,
  sections: SECTIONS,
  screens: {
    Children: ChildrenPage,
    Family: needing(['parentId'], FamilyPage),
    Import: ImportPage,
    Timetable: TimetablePage,
    PaymentStatus: TuitionPage,
    Statement: needing(['statementId'], StatementPage),
    BranchReport: ReportPage,
    ReportList: needing(['kind'], ReportListPage),
  },
  FileDropZone,
  PrintRoster,
  PrintShuttle,
});
