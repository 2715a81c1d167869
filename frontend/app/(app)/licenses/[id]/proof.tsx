export { ProofScreen as default } from '@/features/licenses/screens/ProofScreen';
