export { CommentsScreen as default } from "@/screens/operator/comments-screen";
