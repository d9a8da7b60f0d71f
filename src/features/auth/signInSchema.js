import { object, string } from 'yup';

// yup's own email test rejects addresses in other scripts.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+$/;

export const signInSchema = object({
  email: string().trim().required('Enter your email').matches(EMAIL_PATTERN, {
    message: 'Enter an email like name@example.com',
    excludeEmptyString: true,
  }),
  password: string().required('Enter your password'),
});
