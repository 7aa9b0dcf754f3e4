.share-dialog {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 20px 16px 28px;
  border: 0;
  border-radius: 16px 16px 0 0;
  background: #f2f2f7;
  color: #1b1f27;
  font: 14px/1.4 Inter-Regular;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
.share-dialog::backdrop {
  background: #0006;
}
.share-dialog h2 {
  margin: 0;
  font: 17px Inter-Bold;
}
.share-dialog :is(a, button) {
  display: block;
  box-sizing: border-box;
  width: 100%;
  margin-top: 8px;
  padding: 14px;
  border: 0;
  border-radius: 12px;
  background: #fff;
  color: #1765d8;
  font: 15px Inter-Medium;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
