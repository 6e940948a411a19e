import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';
import { Register, type RegisterState } from '../services/register';

export const register = new Register({
  storage: AsyncStorage,
  clocks: { wall: () => Date.now(), steady: () => performance.now() },
  newId: randomUUID,
});

export function useRegister<T>(select: (state: RegisterState) => T): T {
  return useStore(register.state, select);
}
