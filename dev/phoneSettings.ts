import { create } from 'zustand';
import { persist } from 'zustand/middleware';

export interface PhoneSettings {
  notifications: boolean;
  textScale: number;
  cameraDenied?: boolean;
}

/** What would be in the phone's own Settings app. */
export const usePhoneSettings = create<PhoneSettings>()(
  persist((): PhoneSettings => ({ notifications: true, textScale: 1 }), { name: 'phone-settings' }),
);
