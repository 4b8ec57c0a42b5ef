import { registerApp } from '@/register-app'
import { createNativeServices } from '@/services/native-services'

registerApp(createNativeServices())
