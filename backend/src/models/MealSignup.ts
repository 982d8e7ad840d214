import type { CreationOptional } from 'sequelize';
import { keyPart, stamp, Table, UUID } from './Table';

export class MealSignup extends Table<MealSignup> {
  declare mealId: string;
  declare userId: string;
  declare serviceId: string;
  declare createdAt: CreationOptional<Date>;

  static override table = 'meal_signups';
  static override columns = { mealId: keyPart(), userId: keyPart(), serviceId: UUID, createdAt: stamp() };
}
