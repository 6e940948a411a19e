import AsyncStorage from '@react-native-async-storage/async-storage';
import { useStore } from 'zustand';
import { newId } from '../services/ids';
import { Register, type RegisterState } from '../services/register';

export const register = new Register({
  storage: AsyncStorage,
  clocks: { wall: () => Date.now(), steady: () => performance.now() },
  newId,
});

export function useRegister<T>(select: (state: RegisterState) => T): T {
  return useStore(register.state, select);
}
