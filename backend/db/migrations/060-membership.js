export async function up(db) {
  // One row per store purchase. The key is what ties a receipt to one account.
  await db.schema
    .createTable('subscriptions')
    .addColumn('store', 'text', column => column.notNull())
    .addColumn('purchase_id', 'text', column => column.notNull())
    .addColumn('user_id', 'text', column =>
      column.notNull().references('users.id').onDelete('cascade'),
    )
    .addColumn('status', 'text', column => column.notNull())
    .addColumn('tier_usd', 'integer', column => column.notNull())
    .addColumn('next_tier_usd', 'integer')
    .addColumn('period_end', 'text', column => column.notNull())
    .addColumn('checked_at', 'text', column => column.notNull())
    .addColumn('replaced', 'integer', column => column.notNull().defaultTo(0))
    .addPrimaryKeyConstraint('subscriptions_key', ['store', 'purchase_id'])
    .execute();
  await db.schema
    .createIndex('subscriptions_user')
    .on('subscriptions')
    .column('user_id')
    .execute();

  await db.schema
    .createTable('picks')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('place_id', 'text', column => column.notNull().unique())
    .addColumn('note', 'text', column => column.notNull())
    .addColumn('released_to_all_at', 'text')
    .addColumn('created_at', 'text', column => column.notNull())
    .execute();

  await db.schema
    .createTable('ready_categories')
    .addColumn('category_id', 'text', column => column.primaryKey())
    .addColumn('ready_at', 'text', column => column.notNull())
    .execute();
}
