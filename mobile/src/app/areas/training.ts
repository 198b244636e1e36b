import { MemberTrainingScreen } from '../main/MemberTrainingScreen/MemberTrainingScreen';
import { AssignInstructorsScreen } from '../main/staff/AssignInstructorsScreen/AssignInstructorsScreen';
import { StudentsScreen } from '../tabs/StudentsScreen/StudentsScreen';
import { TrainingScreen } from '../tabs/TrainingScreen/TrainingScreen';
import type { Area } from './area';

export type TrainingParams = {
  AllStudents: undefined;
  MemberTraining: { userId: string };
  AssignInstructors: { userId: string };
};

export const trainingArea: Area<TrainingParams> = {
  tabs: { Training: () => TrainingScreen, Students: () => StudentsScreen },
  screens: {
    AllStudents: {
      screen: () => StudentsScreen,
      path: 'staff/training',
      title: 'training.students.title',
      roles: ['staff'],
    },
    MemberTraining: {
      screen: () => MemberTrainingScreen,
      path: 'members/:userId/training',
      title: 'common.tabs.Training',
      roles: ['instructor', 'staff'],
    },
    AssignInstructors: {
      screen: () => AssignInstructorsScreen,
      path: 'staff/training/:userId/instructors',
      title: 'training.assign.title',
      roles: ['staff'],
    },
  },
  staffMenu: [
    {
      label: 'training.students.title',
      icon: 'school-outline',
      tone: 'accent',
      group: 'operations',
      open: navigation => navigation.navigate('AllStudents'),
    },
  ],
};
