import type { School } from '@school-transport/types';
import type { Role } from '../../store/session.store';

/** A driver needs no school, because the bus's code supplies it. */
export function stepAfterRole(
  role: Role,
  school: School | null,
): 'BusScanner' | 'SignIn' | 'SchoolPicker' {
  if (role === 'driver') return 'BusScanner';
  return school ? 'SignIn' : 'SchoolPicker';
}
